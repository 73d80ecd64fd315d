import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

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
    return file && { sizeBytes: file.size, readBytes: () => file.bytes() }
  },

  deleteSharedFiles,
}
