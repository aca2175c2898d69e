/** Only a browser has a document to tell. */
export function setDocumentLanguage(_tag: string): void {}
