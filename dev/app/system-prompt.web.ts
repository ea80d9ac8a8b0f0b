function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  textContent = "",
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { style, textContent });
}

export function systemPrompt<Answer extends string>(
  title: string,
  message: string,
  labels: Record<Answer, string>,
): Promise<Answer> {
  const dialog = element(
    "dialog",
    "width: 260px; border: 1px solid gray; border-radius: 16px; font: 15px/1.4 Inter, sans-serif",
  );
  dialog.ariaLabel = title;
  dialog.oncancel = (event) => event.preventDefault();
  dialog.append(element("h2", "margin: 0; font-size: 17px", title), element("p", "", message));
  return new Promise((resolve) => {
    for (const answer in labels) {
      const button = dialog.appendChild(
        element(
          "button",
          "width: 100%; min-height: 44px; margin-top: 8px; font: inherit",
          labels[answer],
        ),
      );
      button.onclick = () => {
        dialog.remove();
        resolve(answer);
      };
    }
    document.body.appendChild(dialog).showModal();
  });
}
