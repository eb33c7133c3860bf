import IconText from './IconText';

export default function CardTitle({ icon, title }) {
  return (
    <IconText
      role="heading"
      icon={icon}
      iconSize={24}
      iconColor="primary"
      variant="heading"
      color="text"
    >
      {title}
    </IconText>
  );
}
