import type { FileService } from "@/lib/files/fileService"

let sharedFileUrl = ""

/** Shares a file as a download, and picks one with the browser's file dialog. */
export const browserFileService: FileService = {
  async shareFile(fileName, json) {
    sharedFileUrl = URL.createObjectURL(new Blob([json], { type: "application/json" }))
    const link = document.createElement("a")
    link.href = sharedFileUrl
    link.download = fileName
    link.click()
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement("input")
      input.type = "file"
      input.oncancel = () => resolve(null)
      input.onchange = () => {
        const file = input.files?.[0]
        resolve(file ? { sizeBytes: file.size, readBytes: () => file.bytes() } : null)
      }
      input.click()
    }),

  deleteSharedFiles: () => URL.revokeObjectURL(sharedFileUrl),
}
