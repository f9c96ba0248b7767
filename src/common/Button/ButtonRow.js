import {View} from 'react-native';
import styles from './styles';

/** Aligns buttons to the end of a row, and wraps them when they do not fit. */
const ButtonRow = ({children}) => <View style={styles.row}>{children}</View>;

export default ButtonRow;
