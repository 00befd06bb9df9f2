import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  /** Milliseconds for which the content stays, inert, after the overlay unmounts. */
  exitDuration?: number;
  children: ReactNode;
}

interface Layer extends OverlayProps {
  id: string;
  isClosing: boolean;
}

const LayersContext = createContext<Layer[]>([]);
const SetLayersContext = createContext<Dispatch<SetStateAction<Layer[]>> | null>(null);

/** True for overlay content during its exit animation. */
export const IsClosingContext = createContext(false);

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  return (
    <SetLayersContext value={setLayers}>
      <LayersContext value={layers}>{children}</LayersContext>
    </SetLayersContext>
  );
}

/** Renders its children in `OverlayHost`, above the app and every overlay opened earlier. */
export function Overlay({ onRequestClose, exitDuration = 0, children }: OverlayProps): null {
  const id = useId();
  const setLayers = useRequiredContext(SetLayersContext, 'UiProvider');

  useLayoutEffect(() => {
    const layer = { id, onRequestClose, exitDuration, children, isClosing: false };
    setLayers(layers =>
      layers.some(other => other.id === id)
        ? layers.map(other => (other.id === id ? layer : other))
        : [...layers, layer],
    );
  }, [id, onRequestClose, exitDuration, children, setLayers]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      setLayers(layers =>
        exitDuration > 0
          ? layers.map(layer => (layer.id === id ? { ...layer, isClosing: true } : layer))
          : layers.filter(layer => layer.id !== id),
      );
    };
  }, [id, exitDuration, setLayers]);

  return null;
}

function LayerView({ layer, isTopmost }: { layer: Layer; isTopmost: boolean }): ReactElement {
  const { id, isClosing, exitDuration, onRequestClose, children } = layer;
  const setLayers = useRequiredContext(SetLayersContext, 'UiProvider');

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(
      () => setLayers(layers => layers.filter(other => other.id !== id)),
      exitDuration,
    );
    return () => clearTimeout(timer);
  }, [id, isClosing, exitDuration, setLayers]);

  useEffect(() => {
    if (!isTopmost || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, onRequestClose]);

  // A closing layer absorbs touches, so a double tap reaches neither its button nor the screen.
  return (
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onRequestClose}
      className="absolute inset-0"
    >
      <IsClosingContext value={isClosing}>{children}</IsClosingContext>
      {isClosing && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const layers = useContext(LayersContext);
  const topmostLayer = layers.filter(layer => !layer.isClosing).pop();
  return (
    <>
      <View collapsable={false} aria-hidden={topmostLayer !== undefined} className="flex-1">
        {children}
      </View>
      {layers.map(layer => (
        <LayerView key={layer.id} layer={layer} isTopmost={layer === topmostLayer} />
      ))}
    </>
  );
}
