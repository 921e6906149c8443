// Hermes has no global crypto, which nanoid needs.
import 'react-native-get-random-values'
