import {StrongText} from 'common/Text/Text';
import styles from './styles';

/** One line of text that shrinks to fit a picture at a large font scale. */
const PictureText = ({style, children}) => (
  <StrongText
    adjustsFontSizeToFit
    numberOfLines={1}
    style={[styles.pictureText, style]}>
    {children}
  </StrongText>
);

export default PictureText;
