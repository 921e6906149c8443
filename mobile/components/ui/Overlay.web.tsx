import { Modal } from 'react-native'
import type { OverlayProps } from './Overlay'

/** A layer over the whole app, which holds the keyboard's focus and closes on Escape. */
export const Overlay = ({ label, onClose, children }: OverlayProps) => <Modal transparent aria-label={label} onRequestClose={onClose}>{children}</Modal>
