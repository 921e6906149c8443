import { Modal } from 'react-native'
import { VirtualizedListContextResetter } from 'react-native-web/dist/vendor/react-native/VirtualizedList/VirtualizedListContext'
import type { OverlayProps } from './Overlay'

/** A layer over the whole app, which holds the keyboard's focus and closes on Escape. */
export const Overlay = ({ label, onClose, children }: OverlayProps) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {/* Opened from inside a list, a list of its own would take itself for a part of that one, and not scroll. */}
    <VirtualizedListContextResetter>{children}</VirtualizedListContextResetter>
  </Modal>
)
