import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import DiffExcerpt from '../../components/diff/diff_excerpt';
import Markdown from '../../components/markdown/markdown';
import {
  createSuggestionDiff,
  splitSuggestions,
} from '../../utils/review/suggestions';

function Suggestion({path, oldLines, suggestedLines}) {
  const lines = useMemo(
    () => createSuggestionDiff(oldLines, suggestedLines),
    [oldLines, suggestedLines],
  );
  return (
    <DiffExcerpt
      title={suggestedLines.length ? 'Suggested change' : 'Suggested deletion'}
      path={path}
      lines={lines}
    />
  );
}

/**
 * The Markdown of a review comment, with each suggestion as a diff.
 *
 * @param {object} props
 * @param {object[]} props.oldLines The patch lines that a suggestion replaces.
 * @param {(suggestedLines: string[]) => *} [props.renderSuggestionAction]
 */
export default function CommentBody({
  body,
  repoFullName,
  path,
  oldLines,
  renderSuggestionAction,
}) {
  const parts = useMemo(() => splitSuggestions(body), [body]);
  const context = useMemo(() => ({repoFullName}), [repoFullName]);
  return (
    <View style={styles.parts}>
      {parts.map(({source, suggestedLines}, index) =>
        suggestedLines ? (
          <View key={index} style={styles.parts}>
            <Suggestion
              path={path}
              oldLines={oldLines}
              suggestedLines={suggestedLines}
            />
            {renderSuggestionAction?.(suggestedLines)}
          </View>
        ) : (
          <Markdown key={index} source={source} context={context} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({parts: {gap: 8}});
