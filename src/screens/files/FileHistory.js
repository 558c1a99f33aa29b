import CommitList from './commit_list';
import LocationResolver from './location_resolver';
import PathBar from './path_bar';

const EMPTY = {
  icon: 'history',
  title: 'No commits for this path',
  message: 'Try another branch or tag.',
};

export default function FileHistory({route: {params}}) {
  return (
    <LocationResolver params={params}>
      {location => (
        <>
          <PathBar location={location} />
          <CommitList location={location} empty={EMPTY} />
        </>
      )}
    </LocationResolver>
  );
}
