import { applyReaction } from './reactions';

test('replaces a user’s earlier reaction and keeps those of others', () => {
  expect(applyReaction({ '🙏': ['monica', 'teresa'] }, 'monica', '❤️')).toEqual({
    '🙏': ['teresa'],
    '❤️': ['monica'],
  });
});

test('counts a repeated reaction once', () => {
  expect(applyReaction({ '🙏': ['monica'] }, 'monica', '🙏')).toEqual({ '🙏': ['monica'] });
});

test('drops an emoji whose last reaction is withdrawn', () => {
  expect(applyReaction({ '🙏': ['monica'] }, 'monica', null)).toEqual({});
});
