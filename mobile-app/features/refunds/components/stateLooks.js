// Each state's icon and colour. No two share an icon, so that colour is never the only difference.
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';

export const STATE_LOOKS = {
  draft: { icon: Pencil, tone: 'secondary' },
  unconfirmed: { icon: CircleQuestionMark, tone: 'warning' },
  submitted: { icon: Send, tone: 'primary' },
  under_review: { icon: Hourglass, tone: 'info' },
  awaiting_documents: { icon: FilePlus, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  paid: { icon: Banknote, tone: 'success' },
  rejected: { icon: CircleX, tone: 'error' },
};
