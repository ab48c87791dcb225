export { Circle, Line, Path, Rect, Svg } from 'react-native-svg';
