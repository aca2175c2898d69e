/** It decides a screen reader's voice, where lines break, and the shapes of Chinese characters. */
export function setDocumentLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
