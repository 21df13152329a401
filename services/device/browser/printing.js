const FRAME_ID = 'print-frame';

export const printing = {
  async readDataUri(uri) {
    const blob = await (await fetch(uri)).blob();
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result);
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },

  /** Opens the print dialog, which saves a PDF. Mobile browsers render after `print` returns, so the frame is kept. */
  async createPdf({ html, fileStem }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    // A frame with display: none prints blank in Firefox and Safari.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    // The dialog proposes the title of the top document as the file's name.
    const pageTitle = document.title;
    document.title = fileStem;
    frame.contentWindow.print();
    document.title = pageTitle;
  },
};
