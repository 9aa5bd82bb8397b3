/**
 * Gives react-native-web's multiline inputs two behaviours of a phone's: they grow with their text,
 * and a Done key ends the editing.
 */
export function installTextInputStandIn(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);

  function blurOnDoneKey(event: KeyboardEvent): void {
    const { key, target } = event;
    if (
      key === 'Enter' &&
      target instanceof HTMLTextAreaElement &&
      target.enterKeyHint === 'done'
    ) {
      event.preventDefault();
      target.blur();
    }
  }
  document.addEventListener('keydown', blurOnDoneKey, { capture: true });
}
