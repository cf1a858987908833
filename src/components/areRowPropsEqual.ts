import { shallowEqual } from 'react-redux';

/** For `memo`. Compares a row's record by its fields, since a refetch makes new objects of all records that moved. */
export function areRowPropsEqual<Props extends object>(
  previousProps: Props,
  nextProps: Props,
): boolean {
  const names = Object.keys({ ...previousProps, ...nextProps });
  return (names as (keyof Props)[]).every(name =>
    shallowEqual(previousProps[name], nextProps[name]),
  );
}
