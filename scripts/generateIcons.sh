#!/bin/sh
# Renders the PNG icons from assets/logo.svg. Needs rsvg-convert.
set -eu
cd "$(dirname "$0")/.."

ANDROID_RESOURCES=android/app/src/main/res
IOS_ASSETS=ios/Melilot/Images.xcassets

# Arguments: corner radius in the logo's 96 units, size in pixels, output path.
render_logo() {
  sed "s/rx=\"24\"/rx=\"$1\"/" assets/logo.svg | rsvg-convert --width "$2" --height "$2" --output "$3"
}

# Android 7 only. Later versions use the adaptive icon.
for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  output_directory="$ANDROID_RESOURCES/mipmap-${density_and_size%:*}"
  size="${density_and_size#*:}"
  render_logo 24 "$size" "$output_directory/ic_launcher.png"
  render_logo 48 "$size" "$output_directory/ic_launcher_round.png"
done

# iOS applies its own mask, and the App Store rejects an icon with an alpha channel.
render_logo 0 1024 "$IOS_ASSETS/AppIcon.appiconset/AppIcon.png"

render_logo 24 192 "$IOS_ASSETS/LaunchLogo.imageset/LaunchLogo@2x.png"
render_logo 24 288 "$IOS_ASSETS/LaunchLogo.imageset/LaunchLogo@3x.png"
