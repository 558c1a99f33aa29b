import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {createImageRequest} from '../../api/github/images';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useResource} from '../../hooks/use_resource';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import Text from '../text';
import {useDocument} from './document_context';
import LoadedImage from './loaded_image';

const INLINE_SIZE = 20;
const PLACEHOLDER_SIZE = {width: 80, height: 20};
const BADGE_HIT_SLOP = {top: 12, bottom: 12};

function getFrame({width, height}, naturalSize) {
  const aspectRatio = naturalSize.width / naturalSize.height || 1;
  const scaledWidth = height ? height * aspectRatio : naturalSize.width;
  return {width: width ?? scaledWidth, maxWidth: '100%', aspectRatio};
}

function getInlineFrame({width, height}, naturalSize) {
  const aspectRatio = naturalSize ? naturalSize.width / naturalSize.height : 1;
  const frameHeight = Math.min(height ?? width / aspectRatio, INLINE_SIZE);
  return {width: frameHeight * aspectRatio, height: frameHeight};
}

function getHost(url) {
  const authority = url.split(/[/\\?#]/)[2];
  return authority.split('@').pop();
}

function ImageNotice({text, label, isInline, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      dimsOnPress
      aria-label={label}
      onPress={onPress}
      style={!isInline && styles.notice}>
      <Icon name="image" />
      {!isInline && (
        <Text
          variant="meta"
          color="muted"
          numberOfLines={2}
          style={styles.text}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

/** A third-party image loads through GitHub's proxy, or else only after a tap. */
function MarkdownImage({image, href, isInline}) {
  const styles = useStyles();
  const theme = useTheme().isDark ? 'dark' : 'light';
  const {proxyResource, openLink} = useDocument();
  const openInBrowser = useOpenInBrowser();
  // Lists recycle this component, so the state names the URL it refers to.
  const [allowedUrl, setAllowedUrl] = useState(null);
  const isHidden = Boolean(image.onlyTheme) && image.onlyTheme !== theme;
  const source = isHidden ? null : image.sources[theme];
  const proxyUrl = source?.isThirdParty
    ? proxyResource.data?.[source.url]
    : undefined;
  const isWithheld =
    source?.isThirdParty && !proxyUrl && allowedUrl !== source.url;
  const resource = useResource(
    source && !isWithheld ? createImageRequest(source, proxyUrl) : null,
  );
  const name = image.alt || 'Image';

  if (!source) {
    return isHidden || !image.alt ? null : <Text color="muted">{name}</Text>;
  }
  if (isWithheld && (proxyResource.hasData || proxyResource.error)) {
    const text = `Load ${image.alt || 'image'} from ${getHost(source.url)}`;
    return (
      <ImageNotice
        text={text}
        label={text}
        isInline={isInline}
        onPress={() => setAllowedUrl(source.url)}
      />
    );
  }
  if (resource.error && !resource.hasData) {
    return (
      <ImageNotice
        text={name}
        label={`${name}, not loaded. Open it`}
        isInline={isInline}
        onPress={() => (href ? openLink(href) : openInBrowser(source.url))}
      />
    );
  }

  const {data} = resource;
  const frame = isInline
    ? getInlineFrame(image, data)
    : getFrame(image, data ?? PLACEHOLDER_SIZE);
  const content = data && (
    <LoadedImage
      key={source.url}
      image={data}
      fallback={<Icon name="image" />}
    />
  );
  const style = [frame, !data && styles.placeholder];
  return href ? (
    <Touchable
      dimsOnPress
      role="link"
      aria-label={name}
      hitSlop={BADGE_HIT_SLOP}
      onPress={() => openLink(href)}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={name} style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  placeholder: {backgroundColor: colors.fill, borderRadius: RADIUS.small},
  notice: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.small,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    minHeight: TARGET_SIZE,
    paddingHorizontal: 10,
  },
  text: {flexShrink: 1},
}));

export default observer(MarkdownImage);
