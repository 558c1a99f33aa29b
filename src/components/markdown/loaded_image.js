import {Component} from 'react';
import {Image, StyleSheet} from 'react-native';
import {SvgXml} from 'react-native-svg';

/**
 * Fills its parent with a result of `decodeImage`, or shows `fallback` if that cannot
 * be drawn. It is a class because only a class can contain an SVG's render error.
 */
export default class LoadedImage extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    const {image, fallback = null} = this.props;
    if (this.state.hasFailed) {
      return fallback;
    }
    return image.svg ? (
      <SvgXml
        testID="svg-image"
        xml={image.svg}
        width="100%"
        height="100%"
        fallback={fallback}
        onError={ignoreError}
      />
    ) : (
      <Image
        testID="bitmap-image"
        source={{uri: image.uri}}
        resizeMethod="resize"
        resizeMode="contain"
        onError={() => this.setState({hasFailed: true})}
        style={styles.bitmap}
      />
    );
  }
}

// The default handler logs the error, although `fallback` already reports it.
function ignoreError() {}

const styles = StyleSheet.create({bitmap: {height: '100%', width: '100%'}});
