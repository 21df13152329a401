import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  // No type filter: phones know no media type for most map formats, and would grey those files out.
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.length) return null;
    const [{ name, size, uri, file }] = assets;
    // A browser gives a File. React Native's FormData streams from a URI.
    return { name, byteCount: size ?? 0, uploadPart: file ?? { uri, name, type: 'application/octet-stream' } };
  },
};
