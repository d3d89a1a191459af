import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileGateway } from "@/services/ports/files";

/** Characters that have a meaning in a file URI, or that a receiving file system rejects. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#]/g;

export const fileGateway: FileGateway = {
  async pickFile() {
    // Providers give CSV files many MIME types, so a type filter would hide valid files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareCsv(fileName, text) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, fileName.replace(RESERVED_CHARACTERS, "-"));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};
