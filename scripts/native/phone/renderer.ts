import { copyInto, SAFE_AREA, SCREEN, type Realm } from './state';
import { withStubs } from './stubs';

export interface View {
  /** The native component, such as RCTView. */
  type: string;
  props: Record<string, unknown>;
  children: View[];
  /** Sends React an event from this view, such as topClick. */
  emit(event: string, payload?: object): void;
}

/** Nothing is laid out. A scroll view is told that it fills the screen, and any other that it is one line. */
function layoutFor(type: string): object {
  return { x: 0, y: 0, width: SCREEN.width, height: type === 'RCTScrollView' ? SCREEN.height : 44 };
}

/** Stands in for Fabric, React Native's renderer, and reports each tree of views that React commits. */
export function createRenderer(realm: Realm, onCommit: (views: View[]) => void): object {
  let dispatch: (fiber: object, event: string, payload: object) => void;

  // Fabric's views are opaque, so the bundle must see an empty object.
  const opaque = (fields: View): View =>
    realm.Object.create(
      realm.Object.prototype,
      Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, { value }]))
    );
  const clone = ({ type, props, emit }: View, newProps: object, children: View[]): View =>
    opaque({ type, props: { ...props, ...newProps }, children, emit });

  return withStubs({
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    createNode(target: number, type: string, _root: number, props: object, fiber: object): View {
      const emit: View['emit'] = (event, payload) =>
        dispatch(fiber, event, copyInto(realm, { target, ...payload }));
      const view = opaque({ type, props: { ...props }, children: [], emit });
      // Nothing is drawn until the safe area is known.
      if (type === 'RNCSafeAreaProvider')
        realm.setTimeout(() => emit('topInsetsChange', SAFE_AREA));
      if (view.props.onLayout)
        realm.setTimeout(() => emit('topLayout', { layout: layoutFor(type) }));
      return view;
    },
    cloneNodeWithNewProps: (view: View, props: object) => clone(view, props, view.children),
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) => clone(view, props, []),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_root: number, set: View[]) => onCommit(set),
    unstable_getCurrentEventPriority: () => null,
  });
}
