import { createContext, Fragment, useContext, useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

const overlayStore = createStore(() => ({ openIds: [] }));
const TopLayersContext = createContext([]);

/** Returns the ids of the open Overlays, the topmost last. */
export const getOpenOverlayIds = () => overlayStore.getState().openIds;

/**
 * Renders app-wide content inside the topmost of `overlayIds` that is still open, or else after `children`. An Overlay
 * covers whatever is outside it, and iOS presents a second modal only from inside the first.
 * `renderContent(isHost)` is also called at the root, with false, while an Overlay is the host.
 */
export function TopLayer({ overlayIds = [], renderContent, children }) {
  const outerLayers = useContext(TopLayersContext);
  const hostId = useStore(overlayStore, ({ openIds }) => overlayIds.findLast((id) => openIds.includes(id)));
  return (
    <>
      <TopLayersContext value={[{ hostId, renderContent }, ...outerLayers]}>{children}</TopLayersContext>
      {renderContent(!hostId)}
    </>
  );
}

/** Registers the enclosing Overlay as open, and renders the layers that it hosts. */
export function TopLayerOutlet() {
  const id = useId();
  const layers = useContext(TopLayersContext);
  useLayoutEffect(() => {
    overlayStore.setState({ openIds: [...getOpenOverlayIds(), id] });
    return () => overlayStore.setState({ openIds: getOpenOverlayIds().filter((openId) => openId !== id) });
  }, [id]);
  return layers.map(({ hostId, renderContent }, index) => (
    <Fragment key={index}>{hostId === id && renderContent(true)}</Fragment>
  ));
}
