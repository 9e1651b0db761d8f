import i18n from "~/i18n";

export default function formatTargetName({ tagNumber }) {
  return tagNumber ?? i18n.t("rapidTriage:untagged");
}
