/** The native view's own handler: `fireEvent` would look for one of the same name further up. */
export const send = (view, handler, nativeEvent = {}) => view.props[handler]({ nativeEvent });

/** Gives `view`, and each view around it, a phone's size. */
export function layOut(view) {
  if (!view) return;
  if (typeof view.type === 'string' && view.props.onLayout) {
    const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
    view.props.onLayout({ nativeEvent, persist() {} });
  }
  layOut(view.parent);
}

export const calloutsOf = (marker) =>
  marker.findAll(({ type }) => typeof type === 'string' && type.endsWith('Callout'));
