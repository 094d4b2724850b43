// Reads a tree of native views as a screen reader would.
import type { View } from './phone/renderer';

const isHidden = ({ props }: View): boolean =>
  props.display === 'none' ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

/** Every view in reading order, without those under a sheet or under another screen. */
export function visibleViews(views: View[]): View[] {
  return views
    .filter((view) => !isHidden(view))
    .flatMap((view) => {
      const children = view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
      return [view, ...visibleViews(children)];
    });
}

const textContent = ({ props, children }: View): string =>
  String(props.text ?? children.map(textContent).join(''));

export const isControl = ({ props }: View): boolean =>
  /^(button|checkbox|link|radio|switch|tab)$/.test(String(props.role ?? props.accessibilityRole));

export const isEnabled = ({ props }: View): boolean =>
  !(props.accessibilityState as { disabled?: boolean } | undefined)?.disabled;

/** Its label, or else the words in a text or a control. Empty for a view that only holds others. */
export function accessibleName(view: View): string {
  const namedByContent = view.type === 'RCTText' || isControl(view);
  return String(view.props.accessibilityLabel ?? (namedByContent ? textContent(view) : ''));
}

/** What a text field holds. Undefined for any other view. */
export function fieldValue(view: View): string | undefined {
  return view.type.includes('TextInput') ? textContent(view) : undefined;
}

/** The address of the first picture in a view. */
export function pictureUri({ props, children }: View): string | undefined {
  const [source] = (props.source ?? []) as { uri: string }[];
  return source?.uri ?? children.map(pictureUri).find(Boolean);
}

/** One line for each text, [control] and field. */
export function describeViews(views: View[]): string {
  const insideControls = new Set(
    views.filter(isControl).flatMap(({ children }) => visibleViews(children))
  );
  const lines = views
    .filter((view) => !insideControls.has(view))
    .map((view) => {
      const [name, value] = [accessibleName(view), fieldValue(view)];
      if (value !== undefined) return `${name}: "${value}"`;
      return isControl(view) ? `[${name}]${isEnabled(view) ? '' : ' (disabled)'}` : name;
    });
  return lines
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
    .map((line) => `  ${line}`)
    .join('\n');
}
