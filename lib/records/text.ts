const MAX_EXCERPT_LENGTH = 100

export function countCodePoints(text: string): number {
  return Array.from(text).length
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("")
}

export function createExcerpt(text: string): string {
  const excerpt = truncateCodePoints(text, MAX_EXCERPT_LENGTH)
  return excerpt === text ? text : `${excerpt.trimEnd()}…`
}
