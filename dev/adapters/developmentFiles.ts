import { getDocumentAsync } from "expo-document-picker";
import { Platform, Share } from "react-native";
import type { FileGateway } from "@/services/ports/files";

function downloadCsv(fileName: string, text: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  link.download = fileName;
  link.click();
}

/** Replaces the production adapter, whose expo-file-system does not run in a browser. */
export const developmentFiles: FileGateway = {
  async pickFile() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      sizeBytes: asset.size ?? 0,
      readBytes: async () => new Uint8Array(await (await fetch(asset.uri)).arrayBuffer()),
    };
  },

  async shareCsv(fileName, text) {
    if (Platform.OS === "web") downloadCsv(fileName, text);
    else await Share.share({ title: fileName, message: text });
  },
};
