import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import bold from '../../assets/fonts/Nunito-Bold.ttf';
import extraBold from '../../assets/fonts/Nunito-ExtraBold.ttf';
import medium from '../../assets/fonts/Nunito-Medium.ttf';

const families = {
  'Nunito-Medium': medium,
  'Nunito-Bold': bold,
  'Nunito-ExtraBold': extraBold,
  MaterialDesignIcons: icons,
};

const load = async ([family, url]) => document.fonts.add(await new FontFace(family, `url(${url})`).load());

export const loadFonts = () => Promise.all(Object.entries(families).map(load));
