import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/**
 * Opens the share sheet on a new cache file that `writeFile(file)` creates. The receiving app may read the file after
 * the sheet closes, so it is kept until the next one is shared.
 */
export async function shareNewFile({ fileName, mediaType }, writeFile) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(Paths.cache, 'shared', fileName);
  writeFile(file);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName });
}

export const sharing = {
  saveFile: ({ bytes, ...description }) =>
    shareNewFile(description, (file) => {
      file.create();
      file.write(bytes);
    }),
  shareText: (message) => Share.share({ message }),
  // The share sheet has its own Copy action.
  copyText: null,
};
