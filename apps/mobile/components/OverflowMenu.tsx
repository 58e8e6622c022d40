import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { IconButton } from './IconButton';

type Props = { title: string; actions: MenuAction[]; label?: string; plain?: boolean };

export function OverflowMenu({ title, actions, label = 'More', plain }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={label} plain={plain} onPress={() => setOpen(true)} />
      <ActionMenu visible={open} title={title} actions={actions} onClose={() => setOpen(false)} />
    </>
  );
}
