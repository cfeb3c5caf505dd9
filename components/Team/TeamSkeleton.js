import {ListSkeleton} from '../Common/ListSkeleton';
import {TabsSkeleton} from '../Common/SkeletonRow';
import {CardsSkeleton} from '../Stats/CardsSkeleton';

export function TeamSkeleton() {
  return (
    <>
      <TabsSkeleton count={3} />
      <CardsSkeleton heights={[72]} />
      <ListSkeleton rowCount={9} />
    </>
  );
}
