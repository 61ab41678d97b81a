/** Fabric with no layout and no drawing: a tree of views that takes events. */
import { inert } from './inert';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
/** What a list is told of each row, so that it draws several. */
const ROW_HEIGHT = 80;

export interface View {
  tag: number;
  type: string;
  props: Record<string, any>;
  children: View[];
  /** React's own handle, which events are addressed to. */
  instance: any;
}

export const descendants = (view: View): View[] => [
  view,
  ...view.children.flatMap(descendants),
];

export function createViews() {
  const root = { type: 'Root', props: {}, children: [] } as unknown as View;
  let dispatch;
  let unmounted: View[] = [];

  const send = (view: View, event: string, payload: object) =>
    dispatch(view.instance, event, { target: view.tag, ...payload });

  function announce(view: View) {
    if (view.props.onLayout) {
      send(view, 'topLayout', { layout: WINDOW });
    }
    if (view.type === 'RNCSafeAreaProvider') {
      send(view, 'topInsetsChange', { insets: INSETS, frame: WINDOW });
    }
  }

  const clone = (view: View, children: View[], props?: object) => ({
    ...view,
    children: [...children],
    props: { ...view.props, ...props },
  });
  const boxOf = ({ instance }: View) => [
    0,
    0,
    WINDOW.width,
    'index' in instance.memoizedProps ? ROW_HEIGHT : WINDOW.height,
  ];

  return {
    root,
    send,
    uiManager: inert({
      registerEventHandler: handler => (dispatch = handler),
      createNode(tag, type, _, props, instance) {
        unmounted.push({
          tag,
          type,
          props: { ...props },
          children: [],
          instance,
        });
        return unmounted.at(-1);
      },
      cloneNodeWithNewProps: (view, props) => clone(view, view.children, props),
      cloneNodeWithNewChildren: view => clone(view, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, [], props),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(_, children) {
        const mounted = unmounted;
        unmounted = [];
        root.children = children;
        setImmediate(() => mounted.forEach(announce));
      },
    }),
    dom: inert({
      linkRootNode: () => root,
      getBoundingClientRect: boxOf,
      measureLayout: (view, _, __, report) => report(...boxOf(view)),
    }),
  };
}

export type Views = ReturnType<typeof createViews>;
