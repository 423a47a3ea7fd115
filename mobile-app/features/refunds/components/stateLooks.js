// Each state's icon and colour. No two share an icon, so that colour is never the only difference.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';

export const STATE_LOOKS = {
  draft: { icon: Pencil, tone: 'secondary' },
  sending: { icon: Upload, tone: 'info' },
  unconfirmed: { icon: CircleQuestionMark, tone: 'warning' },
  submitted: { icon: Send, tone: 'primary' },
  under_review: { icon: Hourglass, tone: 'info' },
  awaiting_documents: { icon: FilePlus, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  paid: { icon: Banknote, tone: 'success' },
  rejected: { icon: CircleX, tone: 'error' },
};

/** The steps of a timeline: the states, and what else can happen to a request. */
export const STEP_LOOKS = {
  ...STATE_LOOKS,
  resumed: STATE_LOOKS.under_review,
  corrected: { icon: PencilLine, tone: 'info' },
  made_resendable: { icon: RotateCcw, tone: 'primary' },
  account_confirmed: { icon: Landmark, tone: 'info' },
  account_changed: { icon: ArrowLeftRight, tone: 'info' },
  transfer_returned: { icon: Undo, tone: 'warning' },
};

/** The key of a step's title. */
export const stepTitleKey = (name) =>
  name in STATE_LOOKS ? `refunds.states.${name}` : `refunds.events.${name}`;
