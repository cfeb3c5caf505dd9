import {Children, Fragment} from 'react';

import {Divider} from './Divider';

/** Renders `children` with a divider between each pair. */
export function DividedRows({children}) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}
