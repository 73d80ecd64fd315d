import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"

import type { FileService } from "./fileService"

// Android resolves shareAsync before the receiving app has read the file, so the file stays in
// this directory until the next export or deleteSharedFiles.
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, "shared-files")
}

function deleteSharedFiles(): void {
  const directory = getShareDirectory()
  if (directory.exists) directory.delete()
}

async function readPickedFile(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes()
  // iOS picks a temporary copy. On Android, file is the user's own document.
  if (Platform.OS === "ios") file.delete()
  return bytes
}

export const expoFileService: FileService = {
  async shareFile(fileName, json) {
    deleteSharedFiles()
    const directory = getShareDirectory()
    directory.create()
    const file = new File(directory, fileName)
    await file.write(json)
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" })
  },

  async pickFile() {
    // No MIME filter: mail apps and cloud drives report JSON files under other types.
    const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" })
    return file && { sizeBytes: file.size, readBytes: () => readPickedFile(file) }
  },

  deleteSharedFiles,
}
