import type { LucideIcon } from 'lucide-react-native';
import Heading from 'lucide-react-native/icons/heading';
import Image from 'lucide-react-native/icons/image';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Quote from 'lucide-react-native/icons/quote';
import type { BlockType } from './article-form-schema';

export const BLOCK_TYPES: Record<
  BlockType,
  { label: string; icon: LucideIcon; placeholder: string }
> = {
  paragraph: { label: 'Paragraph', icon: Pilcrow, placeholder: 'Tell the story' },
  heading: { label: 'Heading', icon: Heading, placeholder: 'Start a new section' },
  quote: { label: 'Quote', icon: Quote, placeholder: 'What they said' },
  bulletList: { label: 'Bullets', icon: List, placeholder: 'One item on each line' },
  numberedList: { label: 'Numbers', icon: ListOrdered, placeholder: 'One item on each line' },
  image: { label: 'Photo', icon: Image, placeholder: 'What the photo shows' },
};

export const BLOCK_TYPE_NAMES = Object.keys(BLOCK_TYPES) as BlockType[];
