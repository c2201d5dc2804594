/** React Native's native view tree, kept as plain objects. */
export function createFabric() {
  let committed = [];
  let dispatch;
  const manager = {
    createNode: (tag, name, _root, props, handle) => ({
      tag,
      name,
      props: props ?? {},
      handle,
      children: [],
    }),
    cloneNodeWithNewProps: (node, props) => ({
      ...node,
      props: { ...node.props, ...props },
    }),
    cloneNodeWithNewChildren: node => ({ ...node, children: [] }),
    cloneNodeWithNewChildrenAndProps: (node, props) => ({
      ...manager.cloneNodeWithNewProps(node, props),
      children: [],
    }),
    appendChild: (node, child) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, set) => (committed = set),
    registerEventHandler: handler => (dispatch = handler),
    setIsJSResponder() {},
    setNativeProps() {},
    dispatchCommand() {},
    measure() {},
    measureInWindow() {},
    measureLayout() {},
    findShadowNodeByTag_DEPRECATED: () => null,
  };

  const all = (nodes = committed) =>
    nodes.flatMap(node => [node, ...all(node.children)]);
  const send = ({ handle, tag }, type, payload) =>
    dispatch(handle, type, { target: tag, ...payload });

  return {
    manager,
    text: () =>
      all()
        .flatMap(({ props }) => props.text ?? [])
        .join('\n'),
    /** Taps the last text that reads so, which is the one in front. */
    tap(text) {
      const node = all().findLast(
        ({ children }) => children[0]?.props.text === text,
      );
      const touch = {
        identifier: 0,
        target: node.tag,
        pageX: 1,
        pageY: 1,
        timestamp: Date.now(),
      };
      send(node, 'topTouchStart', {
        ...touch,
        touches: [touch],
        changedTouches: [touch],
      });
      send(node, 'topTouchEnd', {
        ...touch,
        touches: [],
        changedTouches: [touch],
      });
    },
  };
}
