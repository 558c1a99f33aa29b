import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {View} from 'react-native';
import {createInsightRequest} from '../../api/feed';
import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import ResourceView from '../../components/states/resource_view';
import WriteError from '../../components/states/write_error';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import ReportCard from './report_card';

function ShareCard({route}) {
  const styles = useStyles();
  const {services, config} = useStore();
  const resource = useResource(createInsightRequest(route.params.repoFullName));
  const cardRef = useRef(null);

  const share = useWrite(
    async () => {
      const {repoFullName} = resource.data;
      try {
        await services.share.shareImage({
          fileName: `${repoFullName.replace('/', '-')}.png`,
          base64: await services.viewCapture.captureView(cardRef.current),
          message: `${config.githubWebUrl}/${repoFullName}`,
        });
      } catch (cause) {
        throw new Error('The card could not be shared. Try again.', {cause});
      }
    },
    {isLocal: true, showsErrorInline: true},
  );

  return (
    <>
      <ResourceView resource={resource}>
        {insight => (
          <View style={styles.frame}>
            <ReportCard ref={cardRef} insight={insight} />
          </View>
        )}
      </ResourceView>
      {resource.hasData && (
        <ActionBar>
          <WriteError write={share} />
          <Button
            variant="primary"
            icon="share"
            label="Share image"
            isPending={share.isPending}
            onPress={share.run}
          />
        </ActionBar>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    marginHorizontal: 12,
    marginTop: 20,
    overflow: 'hidden',
  },
}));

export default observer(ShareCard);
