// Hermes has no `crypto.getRandomValues`; this adds the platform's own.
import 'react-native-get-random-values';
