import { toCsvBytes } from '../spreadsheet';

const csv = (...cells) => Buffer.from(toCsvBytes(['A'], [cells])).toString();

test('writes UTF-8 with a byte order mark, CRLF and plain numbers', () => {
  expect(csv('José Núñez', -5, 1250.5, null, 'a,"b"')).toBe('\uFEFFA\r\nJosé Núñez,-5,1250.5,,"a,""b"""\r\n');
});

test.each(['=1+1', '+1', '-5', '@SUM(A1)', ' =1+1', '=1+1\nmore', '\t=1'])('%j stays text', text => {
  expect(csv(text)).toBe(`\uFEFFA\r\n"'${text}"\r\n`);
});
