import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_PT } from '../../../styles/reportStyles.js';
import { shareNewFile } from './sharing.js';

// iOS takes the margins from this option, and Android from the document's @page rule.
const MARGINS = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };

export const printing = {
  // The print view of iOS cannot load a file URI.
  readDataUri: async (uri) => `data:image/jpeg;base64,${await new File(uri).base64()}`,

  async createPdf({ html, fileStem }) {
    // Without textZoom, Android applies the system's font size to the page.
    const { uri } = await printToFileAsync({ html, margins: MARGINS, textZoom: 100 });
    await shareNewFile({ fileName: `${fileStem}.pdf`, mediaType: 'application/pdf' }, (file) =>
      new File(uri).move(file),
    );
  },
};
