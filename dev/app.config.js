module.exports = {
  name: "Tagtrail",
  slug: "tagtrail-preview",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../src/assets/images/favicon.png" },
};
