import { Icon, type IconName } from './Icon';

export interface RowContentProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function RowContent({ icon, title, detail }: RowContentProps) {
  return (
    <>
      <Icon name={icon} />
      <span className="row-text">
        <strong>{title}</strong>
        <small>{detail}</small>
      </span>
    </>
  );
}
