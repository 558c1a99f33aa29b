import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {ScrollView} from 'react-native';
import {createBlameRequest} from '../../api/github/commits';
import {createContentRequest} from '../../api/github/contents';
import CodeView from '../../components/code/code_view';
import ScreenHeader from '../../components/header/screen_header';
import EmptyState from '../../components/states/empty_state';
import PendingView from '../../components/states/pending_view';
import ResourceBanner from '../../components/states/resource_banner';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useDeferredHasData} from '../../hooks/use_deferred_has_data';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import BlameHeading from './blame_heading';
import LocationResolver from './location_resolver';
import PathBar from './path_bar';
import WrapButton from './wrap_button';

const BlamedFile = observer(function BlamedFile({location, line}) {
  const {settings} = useStore();
  const {repoFullName, path} = location;
  const blame = useResource(createBlameRequest(repoFullName, location));
  const {sha, ranges} = blame.data ?? {};
  // The text is read at the blamed commit, so that a push cannot shift its lines.
  const content = useResource(
    sha &&
      createContentRequest(
        {repoFullName, ref: sha, path},
        {maxAgeMs: Infinity},
      ),
  );
  const hasContent = useDeferredHasData(content);
  const refreshControl = useRefreshControl(blame);
  const rangesByLine = useMemo(
    () => new Map(ranges?.map(range => [range.startingLine, range])),
    [ranges],
  );

  if (blame.data !== null && !hasContent) {
    return (
      <PendingView
        resource={blame.hasData ? content : blame}
        skeleton={<LinesSkeleton />}
      />
    );
  }
  if (!content.data?.text || content.data.path !== path) {
    return (
      <ScrollView>
        <EmptyState
          icon="file"
          title="No blame here"
          message="Blame needs a text file of up to 1 MB on this branch or tag."
        />
      </ScrollView>
    );
  }
  return (
    <>
      <ScreenHeader>
        <WrapButton />
      </ScreenHeader>
      <ResourceBanner resource={blame} />
      <CodeView
        text={content.data.text}
        path={path}
        wraps={settings.wrapsCode}
        line={line}
        refreshControl={refreshControl}
        renderBeforeLine={lineNumber =>
          rangesByLine.has(lineNumber) && (
            <BlameHeading
              repoFullName={repoFullName}
              range={rangesByLine.get(lineNumber)}
            />
          )
        }
      />
    </>
  );
});

export default function Blame({route: {params}}) {
  return (
    <LocationResolver params={params}>
      {location => (
        <>
          <PathBar location={location} />
          <BlamedFile location={location} line={params.line} />
        </>
      )}
    </LocationResolver>
  );
}
