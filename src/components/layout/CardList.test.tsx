import {renderAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {CardList} from './CardList';

function createList(titles: string[]) {
  return (
    <CardList data={titles} renderItem={({item}) => <Text>{item}</Text>} />
  );
}

test('ignores the late layout event of a row that was removed', async () => {
  await renderAsync(createList(['VPN down', 'Mail slow']));
  const {onLayout} = screen.root.find(
    ({props}) => props.index === 1 && 'onLayout' in props,
  ).props;

  await screen.rerenderAsync(createList(['VPN down']));

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 358, height: 96}}}),
  ).not.toThrow();
});
