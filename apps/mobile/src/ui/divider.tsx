import { View } from 'react-native';
import { makeStyles } from './theme';
import { stroke } from './tokens';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: stroke.thin, alignSelf: 'stretch', backgroundColor: colors.line },
}));
