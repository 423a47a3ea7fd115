// An answer's Markdown. It loads nothing from elsewhere, and links only to secure pages, e-mail and phones.
import { Text as NativeText } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { radius, space, type } from '../../../shared/constants/theme';
import { useOpenLink } from '../../../shared/hooks/useOpenLink';
import { themedStyles } from '../../../shared/hooks/useTheme';

const parser = MarkdownIt();
// A link that the parser refused would show as raw Markdown, so `link` judges them instead.
parser.validateLink = () => true;

const MAY_OPEN = /^(https:\/\/|mailto:|tel:)/i;

function link({ key, markup, attributes: { href } }, children, _parents, styles, open) {
  if (MAY_OPEN.test(href)) {
    return (
      <NativeText key={key} role="link" style={styles.link} onPress={() => open(href)}>
        {children}
      </NativeText>
    );
  }
  // An insecure page's address is still there to be read.
  const showsAddress = /^http:\/\//i.test(href) && markup !== 'autolink';
  return (
    <NativeText key={key}>
      {children}
      {showsAddress && ` (${href})`}
    </NativeText>
  );
}

const RULES = {
  link,
  blocklink: link,
  // Only an image's description shows: loading it would tell another server what the user opened.
  image: (node, _children, _parents, styles) => (
    <NativeText key={node.key} style={styles.body}>
      {node.attributes.alt}
    </NativeText>
  ),
};

export function Answer({ markdown }) {
  const { open, failure } = useOpenLink();
  return (
    <>
      <Markdown markdownit={parser} rules={RULES} style={useStyles()} onLinkPress={open}>
        {markdown}
      </Markdown>
      {failure}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const boxed = { backgroundColor: colors.raised, borderColor: colors.border, borderRadius: radius.sm };
  const { fontWeight: _inherited, ...body } = type.body;
  return {
    body: { ...body, color: colors.text, gap: space.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    link: { color: colors.primary },
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, type.strong])),
    blockquote: { ...boxed, padding: space.sm },
    code_inline: { ...boxed, padding: 0 },
    code_block: boxed,
    fence: boxed,
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  };
});
