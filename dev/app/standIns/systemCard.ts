export interface SystemCard {
  title: string;
  text: string;
  /** A tap on the card itself. */
  onOpen?: () => void;
  buttons?: Record<string, () => void>;
}

/** Shows what the phone's own system was asked to do. Any of its buttons closes it. */
export function showSystemCard(
  kind: string,
  { title, text, onOpen, buttons }: SystemCard,
): HTMLElement {
  const card = document.createElement('div');
  card.dataset.testid = kind;

  const addButton = (content: (Node | string)[], onPress?: () => void): void => {
    const button = card.appendChild(document.createElement('button'));
    button.append(...content);
    button.onclick = () => {
      card.remove();
      onPress?.();
    };
  };
  addButton(
    [Object.assign(document.createElement('strong'), { textContent: title }), text],
    onOpen,
  );
  for (const [name, onPress] of Object.entries(buttons ?? { OK: undefined }))
    addButton([name], onPress);

  document.querySelector('#system')?.append(card);
  return card;
}
