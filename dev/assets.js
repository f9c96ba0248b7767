import {getAssetByID} from 'react-native-web/asset-registry';
import regularFont from 'assets/fonts/Poppins-Regular.ttf';
import semiBoldFont from 'assets/fonts/Poppins-SemiBold.ttf';

/** Returns the URL at which Metro serves an imported asset. */
export const getAssetUrl = assetId => {
  const {httpServerLocation, name, type} = getAssetByID(assetId);
  return `${httpServerLocation}/${name}.${type}`;
};

const createFontFaceRule = assetId =>
  `@font-face {font-family: '${getAssetByID(assetId).name}'; src: url('${getAssetUrl(assetId)}');}`;

export const loadFonts = () => {
  const styleElement = document.createElement('style');
  styleElement.textContent = [regularFont, semiBoldFont]
    .map(createFontFaceRule)
    .join('\n');
  document.head.append(styleElement);
};
