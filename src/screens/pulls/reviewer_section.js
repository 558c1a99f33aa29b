import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ListRow from '../../components/cells/list_row';
import Icon from '../../components/icon';
import IconLabel from '../../components/icon_label';
import {VERDICTS} from '../../utils/pulls/reviewers';
import ReviewerAvatar from './reviewer_avatar';
import ReviewerSheet from './reviewer_sheet';
import SummarySection from './summary_section';

function renderReviewer(reviewer) {
  const {icon, color, label} = VERDICTS[reviewer.verdict];
  return (
    <ListRow
      key={reviewer.key}
      leading={<ReviewerAvatar reviewer={reviewer} />}
      title={reviewer.name}
      trailing={
        <View style={styles.verdict}>
          <IconLabel icon={icon} iconColor={color}>
            {label}
          </IconLabel>
        </View>
      }
    />
  );
}

export default function ReviewerSection({pull, canRequest}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SummarySection
        title="Reviewers"
        resource={pull.verdicts}
        items={pull.reviewers}
        renderItem={renderReviewer}
        emptyText={!canRequest && 'No reviews'}
        footer={
          canRequest && (
            <ListRow
              leading={<Icon name="person-add" size={24} color="accentText" />}
              title="Request reviewers"
              titleColor="accentText"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {canRequest && (
        <ReviewerSheet
          pull={pull}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({verdict: {maxWidth: '50%'}});
