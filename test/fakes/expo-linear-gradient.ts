// The chart library will not load without it, though no chart here has a gradient.
export { View as LinearGradient } from 'react-native';
