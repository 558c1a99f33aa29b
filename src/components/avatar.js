import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useStore} from '../hooks/use_store';
import {SOLID_COLORS} from '../theme/tokens';
import {createThemedStyles} from '../theme/use_theme';
import Text from './text';

const INITIAL_BACKGROUNDS = Object.values(SOLID_COLORS);

function getInitialBackground(login) {
  const sum = [...login].reduce((total, each) => total + each.charCodeAt(0), 0);
  return INITIAL_BACKGROUNDS[sum % INITIAL_BACKGROUNDS.length];
}

/** Shows an initial until the image has loaded. Without `url`, the image is found from `login`. */
export default function Avatar({login = 'ghost', url, size = 20, style}) {
  const styles = useStyles();
  const {config} = useStore();
  const uri =
    url ??
    `${config.githubWebUrl}/${encodeURIComponent(login)}.png?size=${size > 32 ? 192 : 96}`;
  // Lists recycle this component, so the state names the image it refers to.
  const [loadedUri, setLoadedUri] = useState(null);
  const isLoaded = loadedUri === uri;
  const frame = {width: size, height: size, borderRadius: size / 4};
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        frame,
        !isLoaded && {backgroundColor: getInitialBackground(login)},
        style,
      ]}>
      {!isLoaded && (
        <Text
          color="onSolid"
          weight="bold"
          allowFontScaling={false}
          style={{fontSize: size / 2, lineHeight: size}}>
          {login.charAt(0).toUpperCase()}
        </Text>
      )}
      <Image
        source={{uri}}
        onLoad={() => setLoadedUri(uri)}
        style={[StyleSheet.absoluteFill, !isLoaded && styles.hidden]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // A recycled Image keeps its previous picture until the next has loaded.
  hidden: {opacity: 0},
}));
