import type { Backup } from "@/lib/backup/backupFile"
import type { Memo } from "@/lib/memos/memo"
import type { Place, PlaceColor } from "@/lib/places/place"

type Sample = { name: string; latitude: number; color: PlaceColor; open: string[]; done: string[] }

const CREATED_AT = "2026-01-05T09:00:00.000Z"

/** Every place lies north of the fake's default position, at longitude 11. */
const SAMPLES: Sample[] = [
  {
    name: "Home",
    latitude: 48.000315,
    color: "teal",
    open: [
      "Water the tomatoes on the balcony",
      "Read the electricity meter and send the number to the landlord before Friday, with a photo of the dial",
      "Take the library books to the car",
      "Descale the kettle",
    ],
    done: ["Change the hallway bulb", "Put the recycling out"],
  },
  {
    name: "Bakery",
    latitude: 48.00162,
    color: "orange",
    open: ["Rye loaf, sliced"],
    done: ["Order the birthday cake"],
  },
  {
    name: "Pharmacy",
    latitude: 48.00378,
    color: "pink",
    open: ["Pick up the prescription", "Plasters and sunscreen, factor 50"],
    done: [],
  },
  {
    name: "Office",
    latitude: 48.018,
    color: "blue",
    open: [
      "Hand in the travel receipts",
      "Bring the spare charger home",
      "Print the concert tickets",
    ],
    done: [],
  },
  { name: "Allotment", latitude: 48.0423, color: "green", open: ["Tie up the beans"], done: [] },
  { name: "Cabin", latitude: 48.776, color: "violet", open: [], done: [] },
]

function createPlace({ name, latitude, color }: Sample): Place {
  const id = `sample-${name}`
  return {
    id,
    name,
    latitude,
    longitude: 11,
    accuracyM: 12,
    color,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  }
}

function createMemos({ name, open, done }: Sample): Memo[] {
  return [...open, ...done].map((text, index) => ({
    id: `sample-${name}-${index}`,
    placeId: `sample-${name}`,
    text,
    done: done.includes(text),
    createdAt: new Date(Date.parse(CREATED_AT) - index * 60_000).toISOString(),
    updatedAt: CREATED_AT,
    doneAt: done.includes(text) ? CREATED_AT : null,
  }))
}

export const SAMPLE_DATA: Backup = {
  places: SAMPLES.map(createPlace),
  memos: SAMPLES.flatMap(createMemos),
}
