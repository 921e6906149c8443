import QRCode from 'react-native-qrcode-svg'

/** Black on white in both themes, which scanners read best. It has a file of its own, so that the web loads it only when it is shown. */
const QrCode = ({ text }: { text: string }) => <QRCode value={text} size={220} quietZone={24} />

export default QrCode
